import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { pressButton } from '@test/userActions';
import { ErrorBoundary } from './ErrorBoundary';

function renderFailingChild() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const onError = jest.fn();
  const getText = jest.fn((): string => {
    throw new Error('Render failed.');
  });
  const Child = () => <Text>{getText()}</Text>;
  render(
    <ErrorBoundary onError={onError}>
      <Child />
    </ErrorBoundary>,
  );
  return { onError, getText };
}

it('reports a render error', () => {
  const { onError } = renderFailingChild();

  expect(onError).toHaveBeenCalledWith(new Error('Render failed.'));
});

it('renders its children again on retry', async () => {
  const { getText } = renderFailingChild();
  getText.mockReturnValue('Recovered');

  await pressButton('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
