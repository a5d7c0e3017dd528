import { setTimeout as sleep } from 'node:timers/promises';

export const OWN_HEADER =
  'kind,brand,style_number,style,name,description,color,size,sku,price,stock,weight_oz,image';

/** The shop's own file. Each row gives only what differs from a black large tee. */
export function ownFile(rows) {
  const usual = {
    kind: 'apparel',
    brand: 'Northloom',
    number: '2100',
    style: 'Tee',
    name: 'Heavy Cotton Tee',
    description: '5.3 oz',
    color: 'Black',
    size: 'L',
    sku: '',
    price: '4.20',
    stock: 10,
    weight: 6,
    image: '',
  };
  const lines = rows.map((row) => {
    const cells = { ...usual, ...row };
    cells.sku ||= [cells.brand, cells.number, cells.color, cells.size].join('-');
    return Object.values(cells)
      .map((cell) => `"${String(cell).replaceAll('"', '""')}"`)
      .join(',');
  });
  return `${[OWN_HEADER, ...lines].join('\n')}\n`;
}

/** Imports through the staff route, and resolves to the finished import. */
export async function importCatalog(owner, contents, options = {}) {
  const files = [contents].flat().map((content, at) => new File([content], `file-${at + 1}`));
  let run = await owner.call('startCatalogImport', options, { files });
  while (run.status === 'running') {
    await sleep(25);
    run = await owner.call('getCatalogImport', { id: run.id });
  }
  return run;
}
