import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';

export { expect };

const isLocal = (url) => !/^(http|ws)/.test(url.protocol) || url.hostname === 'localhost';

/** Every test also fails on an uncaught error, and on any request for another host, which is stopped unsent. */
export const test = base.extend({
  page: async ({ page, context }, runTest) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.stack));
    await context.route(
      (url) => !isLocal(url),
      (route) => {
        faults.push(`request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await context.routeWebSocket(
      (url) => !isLocal(url),
      (socket) => void faults.push(`socket to ${socket.url()}`),
    );
    await runTest(page);
    expect(faults).toEqual([]);
  },
});

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const tap = (scope, name) => button(scope, name).click();

export const tab = (page, name) => page.getByRole('tab', { name });

export const openTab = (page, name) => tab(page, name).click();

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  expect(violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`))).toEqual([]);
}
