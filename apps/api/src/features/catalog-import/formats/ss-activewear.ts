import { photoUrl, textOfHtml } from '../clean-text';
import type { ProductDetails } from '../listing';
import type { Column } from '../row';
import { type Format, OUNCES_PER_POUND } from './format';

const IMAGE_ROOT = 'https://www.ssactivewear.com/';

const COLUMNS = {
  styleId: ['styleID', 'styleid'],
  brand: ['brandName', 'brandname'],
  styleNumber: ['styleName', 'stylename'],
  title: ['title', 'title'],
  description: ['description', 'description'],
  category: ['baseCategory', 'basecategory'],
  sku: ['SKU', 'sku'],
  color: ['colorName', 'colorname'],
  hex: ['color1', 'color1'],
  front: ['colorFrontImage', 'colorfrontimage'],
  back: ['colorBackImage', 'colorbackimage'],
  size: ['sizeName', 'sizename'],
  weight: ['unitWeight', 'unitweight'],
  listCost: ['piecePrice', 'pieceprice'],
  ownCost: ['customerPrice', 'customerprice'],
  map: ['mapPrice', 'mapprice'],
  stock: ['qty', 'qty'],
} satisfies Record<string, Column>;

const imageAt = (path: string): string | undefined =>
  path ? (photoUrl(path) ?? photoUrl(IMAGE_ROOT + path.replace(/^\//, ''))) : undefined;

/** Styles names what Products prices, so the two share what they read in one import. */
export function ssActivewearFormats(): Format[] {
  const styles = new Map<string, ProductDetails>();
  return [
    {
      name: "S&S Activewear's styles",
      isLookup: true,
      signature: [COLUMNS.styleId, COLUMNS.brand, COLUMNS.styleNumber, COLUMNS.title],
      read(row) {
        styles.set(row.code(COLUMNS.styleId), {
          kind: 'apparel',
          brand: textOfHtml(row.required(COLUMNS.brand)),
          styleNumber: row.code(COLUMNS.styleNumber),
          style: row.text(COLUMNS.category),
          name: textOfHtml(row.required(COLUMNS.title)),
          description: textOfHtml(row.text(COLUMNS.description)),
        });
      },
    },
    {
      name: "S&S Activewear's",
      source: 'ss',
      needsMarkup: true,
      signature: [COLUMNS.sku, COLUMNS.styleId, COLUMNS.color, COLUMNS.size],
      sku: COLUMNS.sku,
      read(row, listing) {
        const costCents = row.optionalCents(COLUMNS.ownCost) ?? row.cents(COLUMNS.listCost);
        const variant = {
          sku: row.code(COLUMNS.sku),
          color: row.text(COLUMNS.color),
          size: row.text(COLUMNS.size),
          priceCents: listing.retailCents(costCents, row.optionalCents(COLUMNS.map)),
          stock: row.stock(COLUMNS.stock),
          atSupplier: true,
          weightOz: row.ounces(COLUMNS.weight, OUNCES_PER_POUND),
        };
        const styleId = row.code(COLUMNS.styleId);
        const product = listing.product('ss', styleId, () => {
          const described = styles.get(styleId);
          if (described) return described;
          if (!row.text(COLUMNS.brand))
            throw row.refuse(COLUMNS.styleId, 'has no row in Styles. Import Styles.xlsx with Products.xlsx');
          const styleNumber = row.code(COLUMNS.styleNumber);
          listing.report(
            `Style ${styleNumber} has no row in Styles, so its name was not read. Import Styles.xlsx with Products.xlsx.`,
          );
          return {
            kind: 'apparel',
            brand: row.text(COLUMNS.brand),
            styleNumber,
            style: '',
            name: `Style ${styleNumber}`,
            description: '',
          };
        });
        product.isUndescribed = !styles.has(styleId);
        listing.addVariant(product, variant, () => ({
          hex: /^#?([\dA-F]{6})$/.exec(row.text(COLUMNS.hex).toUpperCase())?.[1]?.replace(/^/, '#'),
          photoUrl: imageAt(row.text(COLUMNS.front)),
          backPhotoUrl: imageAt(row.text(COLUMNS.back)),
        }));
      },
    },
  ];
}
