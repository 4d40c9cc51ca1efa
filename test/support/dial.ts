import type { PhoneDriver } from './phoneDriver';

export const keyOf = ({ page }: PhoneDriver, sign: string) =>
  page.getByTestId(`key-${sign}`);

export async function dial(phone: PhoneDriver, signs: string) {
  for (const sign of signs) await keyOf(phone, sign).click();
}
