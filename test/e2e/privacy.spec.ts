import {
  addTodo,
  getButton,
  getRow,
  getTextField,
  saveForm,
} from './support/appActions';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';

test('10. Privacy', async ({ page, context, baseURL }) => {
  const requests = [];
  context.on('request', request =>
    requests.push(`${request.method()} ${request.url()}`),
  );
  page.on('websocket', socket => requests.push(`WebSocket ${socket.url()}`));
  const { app } = await openApp(page);

  await addTodo(app, 'Buy milk');
  await getRow(app, 'Buy milk').click();
  await getTextField(app).fill('Buy oat milk');
  await saveForm(app);
  await getRow(app, 'Buy oat milk').click();
  await getButton(app, 'Delete').click();
  await expect(app.getByText('No to-dos yet')).toBeVisible();

  // A phone has the code and the fonts installed. The preview loads them.
  const assetPattern = new RegExp(`^GET ${baseURL}/assets/[\\w.-]+$`);
  expect(requests.filter(request => !assetPattern.test(request))).toEqual([
    `GET ${page.url()}`,
  ]);
});
