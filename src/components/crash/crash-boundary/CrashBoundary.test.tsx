import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { CrashBoundary } from './CrashBoundary';

const renderError = new Error('Render failed');
const onError = jest.fn();
let isBroken = true;

function Content() {
  if (isBroken) throw renderError;
  return <Text>Content</Text>;
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  isBroken = true;
  render(
    <CrashBoundary onError={onError}>
      <Content />
    </CrashBoundary>,
  );
});

test('reports a render error', () => {
  expect(onError).toHaveBeenCalledWith(renderError);
});

test('renders the content again on retry', () => {
  isBroken = false;

  fireEvent.press(screen.getByRole('button'));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
