import {act, render, screen} from '@testing-library/react-native';
import {Text, View, type ViewProps} from 'react-native';

import {VirtualList} from './VirtualList';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function Cell(props: ViewProps) {
  return <View testID="cell" {...props} />;
}

function createList(rows: string[]) {
  return (
    <VirtualList
      data={rows}
      renderItem={({item}) => <Text>{item}</Text>}
      CellRendererComponent={Cell}
    />
  );
}

test('a late layout event of a removed row does not throw', () => {
  render(createList(['a', 'b', 'c']));
  const {onLayout} = screen.getAllByTestId('cell')[2]!.props;

  screen.rerender(createList(['a']));

  expect(() =>
    act(() => onLayout({nativeEvent: {layout: {width: 100, height: 50}}})),
  ).not.toThrow();
});

test('adding rows keeps the mounted ones', () => {
  render(createList(['a']));
  const firstRow = screen.getByText('a');

  screen.rerender(createList(['a', 'b']));

  expect(firstRow).toBeOnTheScreen();
});
