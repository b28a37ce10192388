import { screen } from '@testing-library/react-native';

export type Name = string | RegExp;

export const getButton = (name: Name) => screen.getByRole('button', { name });

export const queryButton = (name: Name) =>
  screen.queryByRole('button', { name });

export const getSwitch = (name: Name) => screen.getByRole('switch', { name });

export const getTextField = () => screen.getByLabelText('To-do text');

export const queryTextField = () => screen.queryByLabelText('To-do text');

/** `text` is the to-do's text, which starts the row's label. */
export const getRow = (text: string) => getButton(new RegExp(`^${text}, `));

/** The texts of the visible rows, by section title. A collapsed section is empty. */
export function getSections(): Record<string, string[]> {
  const headings = screen.queryAllByRole('heading', {
    name: /^(Overdue|Today|Upcoming|Done)$/,
  });
  const rows = screen.queryAllByRole('checkbox');
  const sections: Record<string, string[]> = {};
  let rowTexts: string[] = [];
  for (const item of screen.queryAllByRole(/^(heading|checkbox)$/)) {
    if (headings.includes(item)) {
      rowTexts = [];
      sections[item.props.children as string] = rowTexts;
    } else if (rows.includes(item)) {
      rowTexts.push(item.props.accessibilityLabel as string);
    }
  }
  return sections;
}
