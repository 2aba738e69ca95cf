/** Steps of a ride through the screens, in English. */
import {expect} from '@playwright/test';
import type {Phone} from './phone';
import type {TestServer} from './testServer';

export async function signUp(
  phone: Phone,
  server: TestServer,
  email: string,
  name: string,
) {
  await phone.getField('Email').fill(email);
  const code = await server.receiveCode(email, () =>
    phone.getButton('Send me a code').click(),
  );
  await phone.getField('Sign-in code').fill(code);
  await phone.getField('Name').fill(name);
  await phone.getField('Phone number').fill('040 123 4567');
  await phone.getButton('Continue').click();
}

export async function choosePlace(
  phone: Phone,
  stop: 'Pickup' | 'Destination',
  query: string,
) {
  await phone.getButton(new RegExp(`^${stop}:`)).click();
  await phone.getField(stop).fill(query);
  await phone
    .getButton(new RegExp(`^${query}\\b`))
    .first()
    .click();
  await expect(phone.getButton(new RegExp(`^${stop}: ${query}`))).toBeVisible();
}

export function getRequestCard(phone: Phone) {
  return phone.getButton(/km to pickup/);
}

export async function fillOffer(phone: Phone, price: string, etaMin: number) {
  await getRequestCard(phone).click();
  await phone.getField('Your price, VAT included').fill(price);
  await phone.getButton('Other').click();
  await phone.getField('Minutes to pickup').fill(String(etaMin));
}

export async function openAcceptDialog(phone: Phone, offerName: RegExp) {
  await phone.getButton(offerName).click();
  await phone.getButton('Accept offer').click();
}

export async function submitFinalPrice(phone: Phone, price: string) {
  await phone.getField('Final price, VAT included').fill(price);
  await phone.getButton('Complete trip').click();
}

export async function sendRating(phone: Phone, stars: number, comment: string) {
  await phone.page.getByRole('radio', {name: `${stars} stars`}).click();
  await phone.getField('Comment (optional)').fill(comment);
  await phone.getButton('Send rating').click();
  await expect(phone.getText('Thank you for your rating')).toBeVisible();
}
