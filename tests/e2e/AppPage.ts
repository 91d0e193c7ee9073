import { test as base, expect, type Page } from '@playwright/test';
import axios from 'axios';
import { addDriver, addVehicle, registerCompany, TEST_PASSWORD } from '../../dev/api/testAccounts';

export const httpClient = axios.create({ baseURL: 'http://localhost:3190', proxy: false });

/** One phone: the dev entry in a browser context of its own. */
class AppPage {
  constructor(readonly page: Page) {}

  findText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  findControl(name: string | RegExp, role = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  async pressControl(name: string | RegExp, role = 'button') {
    const control = this.findControl(name, role);
    // The trial scrolls to the control first, because a scroll event during a press cancels the press.
    await control.click({ trial: true });
    await control.click();
  }

  async pressControls(...names: (string | RegExp)[]) {
    for (const name of names) await this.pressControl(name);
  }

  openTab(name: string) {
    return this.pressControl(name, 'tab');
  }

  fillField(label: string, text: string) {
    return this.findControl(label, 'textbox').fill(text);
  }

  async chooseOption(label: string, option: string | RegExp) {
    await this.pressControl(new RegExp(`^${label}:`));
    await this.pressControl(option);
  }

  async chooseFile(name: string, buffer: Buffer) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressControl('Choose a file');
    await (await fileChooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
  }

  /** Presses buttons of the simulator panel, each after the previous one has finished. */
  async runSimulator(...labels: string[]) {
    await this.pressControl('Simulator');
    for (const label of labels) {
      await this.page.getByRole('complementary').getByRole('button', { name: label, exact: true }).click();
      await expect(this.findControl('Working…')).toHaveCount(0, { timeout: 120_000 });
    }
    await this.pressControl('Simulator');
  }

  async signIn(email: string) {
    await this.fillField('E-mail', email);
    await this.fillField('Password', TEST_PASSWORD);
    await this.pressControl('Sign in');
  }

  async drawSignature(label = 'Signature') {
    const pad = this.page.getByLabel(label, { exact: true });
    await pad.dragTo(pad, { sourcePosition: { x: 30, y: 90 }, targetPosition: { x: 200, y: 40 } });
  }

  async changeStatus(statusName: string, actionLabel: string) {
    await this.pressControl(statusName);
    await expect(this.page.getByRole('dialog').getByText(/, [A-Z]{2}/)).toBeVisible();
    await this.pressControl(actionLabel);
  }
}

export const test = base.extend({
  openApp: async ({ browser }, provideFixture) => {
    const pages = [];
    await provideFixture(async (options?) => {
      const page = await browser.newPage(options);
      pages.push(page);
      await page.goto('/');
      return new AppPage(page);
    });
    for (const page of pages) await page.close();
  },
});

export async function createFleet() {
  const manager = await registerCompany(httpClient);
  return { manager, driver: await addDriver(manager), vehicle: await addVehicle(manager) };
}
