import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { Builder, By, Key } from 'selenium-webdriver';
import { waitForServer } from 'selenium-webdriver/http/util.js';
import { findFreePort } from 'selenium-webdriver/net/portprober.js';
import { scratchFolder } from '../../tests/support/scratch.ts';
import { test as base, expect } from '../support/fixtures.ts';

export { expect };

const WAIT = { timeout: 30_000, intervals: [100] };

/** The web app in WebKit, through WebDriver. Elements are found by role and label, as in the other browser tests. */
export class WebKitPage {
  readonly driver;
  #wheelTotal = 0;

  constructor(driver) {
    this.driver = driver;
  }

  /** Waits for an element that is shown and enabled. Screens beneath the top one stay in the page, hidden. */
  async find(selector: string, label = /./) {
    function findShown(selector, source) {
      return [...document.querySelectorAll(selector)].findLast(
        (element) =>
          element.getClientRects().length > 0 &&
          !element.closest('[aria-disabled=true], [aria-hidden=true]') &&
          new RegExp(source).test(element.ariaLabel ?? element.title + element.textContent),
      );
    }
    let element;
    const look = async () => (element = await this.driver.executeScript(findShown, selector, label.source));
    await expect.poll(look, { ...WAIT, message: `${selector} labelled ${label}` }).toBeTruthy();
    return element;
  }

  /** Presses a button once it has stopped moving, as one in a sheet does when the sheet has slid in. */
  async press(label: RegExp, within = ''): Promise<void> {
    const element = await this.find(`${within} [role=button]`, label);
    await this.driver.executeScript('arguments[0].scrollIntoView({ block: "nearest" })', element);
    let lastTop;
    const readTop = () =>
      this.driver.executeScript('return arguments[0].getBoundingClientRect().top', element);
    const hasRested = async () => lastTop === (lastTop = await readTop());
    await expect.poll(hasRested, WAIT).toBe(true);
    await element.click();
  }

  /** Sends key events, because this driver's Element Send Keys hangs. */
  async type(label: RegExp, text: string): Promise<void> {
    const field = await this.find('input, textarea', label);
    await field.click();
    await this.driver.executeScript('arguments[0].select()', field);
    await this.driver.actions().sendKeys(text).perform();
  }

  async pressEnter(): Promise<void> {
    await this.driver.actions().sendKeys(Key.ENTER).perform();
  }

  /** This driver takes a wheel's delta as the sum of all that came before. */
  async scroll(element, pixels: number): Promise<void> {
    await this.driver
      .actions()
      .scroll(0, 0, 0, (this.#wheelTotal += pixels), element)
      .perform();
  }

  async expectText(selector: string, text: RegExp): Promise<void> {
    const read = () =>
      this.driver.executeScript('return document.querySelector(arguments[0])?.textContent ?? ""', selector);
    await expect.poll(read, WAIT).toMatch(text);
  }

  async expectInTerminal(text: RegExp): Promise<void> {
    await this.find('iframe', /^Terminal/);
    await this.driver.switchTo().frame(await this.driver.findElement(By.css('iframe[title=Terminal]')));
    await this.expectText('#text', text);
    await this.driver.switchTo().defaultContent();
  }
}

export const test = base.extend<{ webKit: WebKitPage }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async webKit({}, use) {
    base.skip(process.platform !== 'linux', 'WebKitWebDriver runs on Linux only');
    const home = scratchFolder();
    const port = await findFreePort('127.0.0.1');
    const server = spawn('xvfb-run', ['-a', 'dbus-run-session', '--', 'WebKitWebDriver', `--port=${port}`], {
      env: {
        PATH: process.env.PATH,
        HOME: home.path,
        NO_AT_BRIDGE: '1',
        WEBKIT_DISABLE_COMPOSITING_MODE: '1',
      },
      stdio: 'ignore',
      detached: true,
    });
    try {
      const url = `http://127.0.0.1:${port}`;
      await waitForServer(url, WAIT.timeout);
      // Given a running server, Selenium does not start its Manager, which downloads browsers and reports usage.
      const driver = await new Builder()
        .disableEnvironmentOverrides()
        .usingServer(url)
        .forBrowser('MiniBrowser')
        .build();
      await driver.manage().window().setRect({ width: 450, height: 900 });
      await use(new WebKitPage(driver));
      await driver.quit();
    } finally {
      process.kill(-server.pid!);
      await once(server, 'exit');
      home.remove();
    }
  },
});
