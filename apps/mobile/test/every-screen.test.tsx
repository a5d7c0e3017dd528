import 'react-native-gesture-handler/jestSetup';
import '@shopify/react-native-skia/jestSetup';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import loadCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import { Platform } from 'react-native';
import { App } from '../src/app/App';
import { navigationRef } from '../src/app/Navigator';
import { screens } from '../src/app/screens';
import * as analytics from '../src/data/analytics';
import { client } from '../src/data/api';
import { TABS } from '../src/data/navigation';
import { signInAs } from './steps';

// Skia and the gesture handler both do without it, and its runtime is native.
jest.mock('react-native-reanimated', () => {
  throw new Error('Not in this test');
});

const PHONE = { x: 0, y: 0, width: 390, height: 400 };
const find = (test) => screen.container.queryAll(test);

/** By screen, for those that need some. */
let params;
let unanswered = 0;
const faults = [];

beforeAll(async () => {
  globalThis.CanvasKit = await loadCanvasKit();
  // Compiling these on a cold cache would block a call past its timeout.
  require('../src/features/sheet/SheetCanvas');
  require('../src/features/editor/ReplacePreview');
  // The two presets run side by side, so each has its own customer.
  await signInAs(Platform.OS === 'ios' ? 'customer@demo.test' : 'vip@demo.test');
  const { call } = client;
  const firstId = async (list) => (await call(list, {})).items[0].id;
  const [artworkId, orderId, productId] = await Promise.all(
    ['listArtwork', 'listOrders', 'searchProducts'].map(firstId),
  );
  await call('addCartLine', {
    kind: 'transfer',
    transferProductId: 'dtf',
    artworkId,
    widthIn: 4,
    quantity: 2,
  });
  const { quoteId } = await call('quoteCart', { fulfillment: 'pickup' });
  params = {
    Builder: { type: 'dtf', artworkId },
    Catalog: { department: 'apparel' },
    Confirmation: { orderId },
    Editor: { artworkId },
    FinishedSheet: { artworkId },
    Order: { id: orderId },
    Payment: { orderId: (await call('beginCheckout', { quoteId })).orderId },
    Product: { id: productId },
    QuickOrder: { artworkIds: artworkId },
    SheetBuilder: { artworkIds: artworkId },
  };

  jest.spyOn(client, 'call').mockImplementation((...request) => {
    unanswered += 1;
    return call(...request).finally(() => unanswered--);
  });
  jest.spyOn(analytics, 'trackError').mockImplementation((error) => faults.push(error));
  jest.spyOn(console, 'error').mockImplementation((...words) => faults.push(words.join(' ')));
});

/** Waits until nothing is loading, and gives a size to each view that waits for one, as a phone would. */
async function settle(laidOut = new Set()) {
  await waitFor(() => {
    expect(unanswered).toBe(0);
    expect(find(({ props }) => props['aria-label'] === 'Loading')).toHaveLength(0);
  });
  const waiting = find((view) => view.props.onLayout && !laidOut.has(view));
  for (const view of waiting) {
    laidOut.add(view);
    await act(() => view.props.onLayout({ nativeEvent: { layout: PHONE }, persist() {} }));
  }
  if (waiting.length > 0) await settle(laidOut);
}

/** What a screen must reach beyond opening: the parts that Skia draws. */
const FURTHER = {
  async SheetBuilder() {
    await waitFor(() => expect(find(({ type }) => type === 'skPicture')).toHaveLength(1));
  },
  async Editor() {
    await fireEvent.press(screen.getByLabelText('Color'));
    await settle();
  },
};

test.each(Object.keys(screens))('%s opens', async (name) => {
  for (const [, needed] of screens[name].path.matchAll(/:(\w+)(?![\w?])/g))
    expect(params[name] ?? {}).toHaveProperty(needed);
  faults.length = 0;
  await render(<App />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  const route = TABS.includes(name)
    ? { name: 'Tabs', state: { routes: [{ name }] } }
    : { name, params: params[name] };
  await act(() => navigationRef.resetRoot({ routes: [route] }));
  await settle();
  await FURTHER[name]?.();

  expect(faults).toEqual([]);
  expect(screen.queryAllByText('Try again')).toHaveLength(0);
  expect(navigationRef.getCurrentRoute().name).toBe(name);
});
