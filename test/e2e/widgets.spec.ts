import { addTodo, getButton, getTextField } from './support/appActions';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';

function getWidgetRows(panel, size) {
  return panel.getByTestId(`${size}-widget`).getByTestId('widget-row');
}

test('the widgets show the next one or three to-dos', async ({ page }) => {
  const { panel } = await openApp(page, { scenario: 'sample' });

  await expect(getWidgetRows(panel, 'medium')).toContainText([
    'Call the dentist',
    'Buy milk',
    'Take the bins out',
  ]);
  await expect(getWidgetRows(panel, 'small')).toContainText('Call the dentist');
  await expect(panel.getByTestId('lock-widget')).toContainText(
    /2:25 PM.*Call the dentist.*1 overdue/,
  );
});

test('the widgets follow a save', async ({ page }) => {
  const { app, panel } = await openApp(page);
  await expect(panel.getByTestId('lock-widget')).toContainText('Nothing due');

  await addTodo(app, 'Buy milk');
  await expect(panel.getByTestId('lock-widget')).toContainText('Buy milk');
});

test.describe('while the app is stopped', () => {
  async function openStopped(page) {
    const { app, panel } = await openApp(page, { scenario: 'sample' });
    await expect(getWidgetRows(panel, 'medium')).toHaveCount(3);
    await getButton(panel, 'Stop app').click();
    return { app, panel };
  }

  test('the widgets advance at a due time', async ({ page }) => {
    const { panel } = await openStopped(page);
    await getButton(panel, 'Advance 1 hour').click();

    await expect(panel.getByTestId('lock-widget')).toContainText(
      /Buy milk.*2 overdue/,
    );
  });

  test('"+" opens Quick Add with the field focused', async ({ page }) => {
    const { app, panel } = await openStopped(page);
    await getButton(panel.getByTestId('medium-widget'), '+').click();

    await expect(getTextField(app)).toBeFocused();
  });

  test('a row opens Edit', async ({ page }) => {
    const { app, panel } = await openStopped(page);
    await getWidgetRows(panel, 'medium').getByText('Buy milk').click();

    await expect(getTextField(app)).toHaveValue('Buy milk');
  });
});
