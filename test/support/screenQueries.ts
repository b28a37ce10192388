import { screen } from '@testing-library/react-native';
import { StyleSheet, type ViewStyle } from 'react-native';

export type Name = string | RegExp;

type Element = ReturnType<typeof screen.getByRole>;

export const getButton = (name: Name) => screen.getByRole('button', { name });

export const queryButton = (name: Name) =>
  screen.queryByRole('button', { name });

export const getSwitch = (name: Name) => screen.getByRole('switch', { name });

export const getTextField = () => screen.getByLabelText('To-do text');

export const queryTextField = () => screen.queryByLabelText('To-do text');

/** `text` is the to-do's text, which starts the row's label. */
export const getRow = (text: string) => getButton(new RegExp(`^${text}, `));

/** The list recycles its cells, so only their `top` style gives the displayed order. */
function getCellTop(element: Element | null): number {
  if (element === null) {
    throw new Error('The element has no ancestor with a "top" style');
  }
  const style = StyleSheet.flatten(element.props.style as ViewStyle);
  return typeof style?.top === 'number'
    ? style.top
    : getCellTop(element.parent);
}

/** The texts of the visible rows, by section title. A collapsed section is empty. */
export function getSections(): Record<string, string[]> {
  const headings = screen.queryAllByRole('heading', {
    name: /^(Overdue|Today|Upcoming|Done)$/,
  });
  const items = [...headings, ...screen.queryAllByRole('checkbox')].sort(
    (left, right) => getCellTop(left) - getCellTop(right),
  );
  const sections: Record<string, string[]> = {};
  let rowTexts: string[] = [];
  for (const item of items) {
    if (headings.includes(item)) {
      rowTexts = [];
      sections[item.props.children as string] = rowTexts;
    } else {
      rowTexts.push(item.props.accessibilityLabel as string);
    }
  }
  return sections;
}
