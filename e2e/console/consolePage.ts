import type { FrameLocator, Locator, Page } from '@playwright/test';
import type { Sandbox } from '../../sandbox/src/index.ts';
import type { LinkProxy } from '../../tests/support/proxy.ts';
import { answerSheet, button, expect, test as base } from '../support/fixtures.ts';

export * from '../support/fixtures.ts';

/** The Console screen, as a user meets it. */
export class ConsolePage {
  readonly page: Page;
  readonly sandbox: Sandbox;
  readonly input: Locator;
  /** The field of the script preview. */
  readonly script: Locator;
  readonly frame: FrameLocator;
  /** The rows that xterm.js has drawn. */
  readonly screen: Locator;
  readonly scroller: Locator;

  constructor(page: Page, sandbox: Sandbox) {
    this.page = page;
    this.sandbox = sandbox;
    this.input = page.getByRole('textbox', { name: 'Console input' });
    this.script = page.getByRole('textbox', { name: 'Script' });
    this.frame = page.frameLocator('iframe[title=Terminal]');
    this.screen = this.frame.locator('.xterm-rows');
    this.scroller = this.frame.locator('#scroller');
  }

  get dyno() {
    return this.sandbox.oneOffs.list().at(-1)!;
  }

  /** What reached the dyno, but for the terminal's own answers. */
  typed(): string {
    // eslint-disable-next-line no-control-regex
    return this.dyno.input.replace(/\x1b\[\d+;\d+R/g, '');
  }

  /** The output near the view, with wrapped lines joined. */
  async text(): Promise<string> {
    return (await this.frame.locator('#text').textContent()) ?? '';
  }

  async request(command: string, startButton = 'Start console'): Promise<void> {
    await this.page.getByRole('textbox', { name: 'Command' }).fill(command);
    await button(this.page, startButton).click();
    await answerSheet(this.page, 'Start');
  }

  async start(command = 'irb'): Promise<void> {
    await this.request(command);
    await this.expectPrompt();
  }

  async send(line: string): Promise<void> {
    await this.input.fill(line);
    await this.input.press('Enter');
  }

  /** Sends a line, and waits for its answer and the next prompt. */
  async run(line: string, answer: string): Promise<void> {
    await this.send(line);
    await this.expectPrompt(answer);
  }

  async paste(text: string): Promise<void> {
    await this.input.focus();
    await this.page.keyboard.insertText(text);
  }

  async tap(...keys: string[]): Promise<void> {
    for (const key of keys) await button(this.page, key).tap();
  }

  /** Answers "End session?" once it has slid into view. */
  async answerEnd(label: string): Promise<void> {
    await expect(
      button(this.page.getByRole('dialog', { name: 'End session?' }), 'End session'),
    ).toBeEnabled();
    await answerSheet(this.page, label);
  }

  async expectText(text: string): Promise<void> {
    await expect.poll(() => this.text(), { intervals: [50], timeout: 20_000 }).toContain(text);
  }

  async expectPrompt(after = ''): Promise<void> {
    const ending = new RegExp(`${RegExp.escape(after)}\\s*irb\\(main\\):\\d+(:0)?>\\s*$`);
    await expect.poll(() => this.text(), { intervals: [50], timeout: 20_000 }).toMatch(ending);
  }

  async expectStatus(status: string): Promise<void> {
    await expect(this.page.getByRole('status').getByText(status, { exact: true })).toBeVisible({
      timeout: 15_000,
    });
  }
}

/** `terminal` is the Console screen of the sandbox's main app, signed in and not yet started. */
export const test = base.extend<{ terminal: ConsolePage }>({
  async terminal({ page, sandbox, openSignedIn }, use) {
    await openSignedIn(`/app/${sandbox.apps.main}/console`);
    await use(new ConsolePage(page, sandbox));
  },
});

/** Runs a test on the current irb, and again on irb 1.4. */
export function onBothIrbs(
  title: string,
  body: (fixtures: { terminal: ConsolePage; isOld: boolean; link: LinkProxy }) => Promise<void>,
): void {
  test(title, ({ terminal, link }) => body({ terminal, link, isOld: false }));
  test(`${title}, on irb 1.4`, ({ terminal, link, sandbox }) => {
    test.skip(!process.env.OLD_IRB, 'OLD_IRB does not name an irb 1.4');
    sandbox.oneOffs.configure({ irb: process.env.OLD_IRB });
    return body({ terminal, link, isOld: true });
  });
}
