export { readVariants, type SoldVariant } from './read-variants';
export { holdStock, releaseStock, restock, type SkuCounts, spendStock } from './stock';
