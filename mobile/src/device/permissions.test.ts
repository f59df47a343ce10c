import { createPermission } from './permissions';

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'denied'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
])('the response %j is %s', async (response, expectedStatus) => {
  const permission = createPermission(jest.fn(), jest.fn().mockResolvedValue(response));

  expect(await permission.requestPermission()).toBe(expectedStatus);
});

test('reading a permission does not request it', async () => {
  const requestResponse = jest.fn();
  const getResponse = jest.fn().mockResolvedValue({ status: 'undetermined' });

  await createPermission(getResponse, requestResponse).getPermission();

  expect(requestResponse).not.toHaveBeenCalled();
});
