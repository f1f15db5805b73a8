import {button, see} from '../support/page.js';

const blockReads = (route) =>
  route.request().method() === 'GET' ? route.abort() : route.continue();

/** A page behind a bad network. */
export async function openThroughProxy(site, path, options) {
  const proxy = await site.proxy();
  return {proxy, page: await site.open(path, {...options, through: proxy})};
}

/** Presses a button. The server does the write, and then neither its reply nor any read arrives. */
export async function pressUnanswered({page, proxy}, name, write) {
  await freeze(page, '**');
  const lost = proxy.dropReply(write);
  await button(page, name).last().click();
  await lost;
  await see(page, 'it is not known whether this was saved');
  await page.unroute('**', blockReads);
}

/** The page shows nothing newer of these paths than it has, as after a missed live message. */
export const freeze = (page, paths) => page.route(paths, blockReads);
