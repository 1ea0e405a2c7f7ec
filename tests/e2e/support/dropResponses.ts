export const COMMAND_URL = '**/runCommand';

/**
 * Delivers each `commandName` request to the server, and drops its response while `shouldDrop`
 * returns true for the attempt's number. Returns the growing list of request ids.
 */
export async function dropResponses(page, commandName, shouldDrop) {
  const requestIds = [];
  await page.route(COMMAND_URL, async route => {
    const { name, requestId } = route.request().postDataJSON().data;
    if (name !== commandName) {
      return route.fallback();
    }
    requestIds.push(requestId);
    const isDropped = shouldDrop(requestIds.length);
    const response = await route.fetch();
    return isDropped ? route.abort() : route.fulfill({ response });
  });
  return requestIds;
}
