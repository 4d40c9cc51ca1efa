import type { pinyin } from 'pinyin-pro';
import type { Card } from '../contact/types';
import type { Reading } from './spelling';

export type Pinyin = typeof pinyin;

const HAN = /[\u3400-\u9fff]/;
const KANA = /[\u3041-\u30fa\uff66-\uff9d]/;
const SURROGATES = /[\ud800-\udfff]/g;

/** Han characters with kana beside them, or as their reading, are Japanese. */
function hasChineseName(card: Card): boolean {
  const person = (card.familyName ?? '') + (card.givenName ?? '');
  const name =
    (card.isCompany && card.company) || person || card.nickname || card.company;
  return (
    HAN.test(name ?? '') &&
    !KANA.test(
      [
        name,
        card.phoneticFamilyName,
        card.phoneticGivenName,
        card.phoneticCompany,
      ].join(''),
    )
  );
}

/** Loads the dictionary, which is large, only if one of the cards needs it. */
export const pinyinFor = async (cards: readonly Card[]) =>
  cards.some(hasChineseName) ? (await import('pinyin-pro')).pinyin : undefined;

/** How the card's name is read in pinyin. Undefined unless it is Chinese. */
export function chineseReading(
  card: Card,
  name: string,
  toPinyin: Pinyin | undefined,
): Reading | undefined {
  if (!toPinyin || !hasChineseName(card)) return undefined;
  // Without surrogate pairs there is one sound for each UTF-16 unit.
  const sounds = toPinyin(name.replace(SURROGATES, ' '), {
    type: 'array',
    surname: card.familyName || card.givenName ? 'head' : 'off',
  });
  // Keyboards have ü on the V key. Spelling drops the tone marks.
  return { text: name, sounds: sounds.map(s => s.replace(/[üǖǘǚǜ]/, 'v')) };
}
