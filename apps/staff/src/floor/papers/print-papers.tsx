import './papers.css';
import type { FloorOrder, NeededBlank, ShopInfo } from '@printshop/contract';
import type { ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { client } from '../../api';
import { BlankSheet } from './BlankSheet';

/** Opens the print dialog on these pages alone. The screen stays as it is, so the operator keeps their place. */
async function printPapers(pages: ReactNode[], size: 'letter' | 'label' = 'letter'): Promise<void> {
  if (pages.length === 0) return;
  document.querySelector('.papers')?.remove();
  const holder = document.body.appendChild(document.createElement('div'));
  holder.className = `papers ${size}`;
  const root = createRoot(holder);
  flushSync(() => root.render(pages));
  await Promise.allSettled([...holder.querySelectorAll('img')].map((picture) => picture.decode()));
  const clear = (): void => {
    root.unmount();
    holder.remove();
  };
  addEventListener('afterprint', clear, { once: true });
  print();
}

// Slips and tickets bring the barcode library with them, so they load when first printed.
export async function printSlips(orders: FloorOrder[], shop: ShopInfo): Promise<void> {
  const { PackingSlip } = await import('./PackingSlip');
  await printPapers(orders.map((order) => <PackingSlip key={order.id} order={order} shop={shop} />));
}

export async function printTickets(orders: FloorOrder[]): Promise<void> {
  const { WorkTickets } = await import('./WorkTickets');
  const products = await client.call('listTransferProducts');
  const pressing = new Map(products.items.map((product) => [product.finishId, product.pressing]));
  await printPapers(orders.map((order) => <WorkTickets key={order.id} order={order} pressing={pressing} />));
}

export const printLabels = (orders: FloorOrder[]): Promise<void> =>
  printPapers(
    orders
      .flatMap((order) => order.labels)
      .map(({ url, trackingNumber }) => <img key={url} src={url} alt={`Label ${trackingNumber}`} />),
    'label',
  );

export const printBlankList = (title: string, blanks: NeededBlank[]): Promise<void> =>
  printPapers([<BlankSheet key={title} title={title} at={new Date().toISOString()} blanks={blanks} />]);
