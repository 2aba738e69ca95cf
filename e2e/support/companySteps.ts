/** A one-person company's steps in the phone app, before and after its approval. */
import {expect} from '@playwright/test';
import type {Account} from './accounts';
import type {Phone} from './phone';
import {createRequest} from './rides';

export const LICENSE_FILE = {
  name: 'licence.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n%%EOF\n'),
};

/** Starts at the role choice. */
export async function registerCompany({getButton, getField, getText}: Phone) {
  await getText('Register a taxi company').click();
  await getText('I also drive').click();
  await getField('Company name').fill('Leenan Taksi');
  await getField('Business ID (Y-tunnus)').fill('FI20774740');
  await getField('Postal address').fill('Fleminginkatu 5, 00530 Helsinki');
  await getField('Taxi licence number').fill('TL-12345');
  await getButton('Register company').click();
  await getField('Plate number').fill('abc123');
  await getField('Make and model').fill('Toyota Corolla');
  await getButton('Save vehicle').click();
  await expect(getText('Waiting for approval')).toBeVisible();
}

/** Goes available and offers €45 on a new request of `rider`, whose ID it returns. */
export async function sendFirstOffer(
  {getButton, getField, getText}: Phone,
  rider: Account,
) {
  await getButton('Back').click();
  await expect(getText(/waiting for approval/i)).toBeHidden();
  await getButton('Go available').last().click();
  await expect(getButton('Go offline')).toBeVisible();
  const request = await createRequest(rider);
  await getButton(/Kluuvi, Helsinki/).click();
  await getField(/^Your price/).fill('45');
  await getButton('Send offer').click();
  return request.id;
}
