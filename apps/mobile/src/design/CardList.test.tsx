import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';

import { CardList } from './CardList';

const createList = data => <CardList data={data} renderItem={({ item }) => <Text>{item}</Text>} />;

test('a late layout event of a removed row is ignored', async () => {
  render(createList(['first', 'second']));
  await screen.findByText('second');
  const { onLayout } = screen.UNSAFE_getAllByType(View).find(view => view.props.index === 1).props;

  screen.rerender(createList(['first']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 1, height: 1 } } })).not.toThrow();
});
