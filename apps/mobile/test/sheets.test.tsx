import { render, screen, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Sheet, Text, ToastHost, toast } from '../src/ui';
import './steps';

let mockIsFocused = true;
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => mockIsFocused }));

const sheet = (title, inside) => (
  <Sheet key={title} title={title} onClose={() => {}}>
    {inside ?? <Text>Content</Text>}
  </Sheet>
);
const page = (...sheets) => (
  <>
    <ToastHost />
    {sheets}
  </>
);
const modals = () => screen.container.queryAll(({ type }) => type === 'Modal');
const shown = (...titles) =>
  waitFor(() => expect(modals().map(({ props }) => props['aria-label'])).toEqual(titles));

test('on iOS a second sheet waits for the first, unless it opens from inside it', async () => {
  await render(page(sheet('First', sheet('Inner')), sheet('Second')));
  await shown('First', 'Inner', ...(Platform.OS === 'ios' ? [] : ['Second']));
  await screen.rerender(page(sheet('Second')));
  await shown('Second');
});

test('a toast shows above a sheet, and outlasts it', async () => {
  await render(page(sheet('Form')));
  await shown('Form');
  toast('Saved', { body: 'All of it' });
  expect(await within(modals()[0]).findByText('Saved')).toBeOnTheScreen();
  await screen.rerender(page());
  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});

test('a sheet gives way when another screen opens', async () => {
  await render(page(sheet('Form')));
  await shown('Form');
  mockIsFocused = false;
  await screen.rerender(page(sheet('Form')));
  await shown();
});
