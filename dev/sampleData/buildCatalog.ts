import { createCustomerInput, type CustomerInput } from '@/domain/customer';
import type { CustomItem } from '@/domain/customItem';
import type { Language } from '@/domain/preferences';
import type { Product } from '@/domain/product';
import { getDefaultTagColor, type Tag } from '@/domain/tag';

import type { Random } from './random';
import { FAMILY_NAMES, GIVEN_NAMES, PRODUCTS, TAG_NAMES, TEXTS } from './vocabulary';

export function buildProducts(random: Random, language: Language): Product[] {
  return PRODUCTS.map(({ name, price, durationMin, category }) => ({
    id: random.nextUuid(),
    name: name[language],
    kind: durationMin === null ? 'product' : 'service',
    price,
    durationMin,
    category: category[language],
    hidden: false,
  }));
}

export function buildTags(random: Random, language: Language): Tag[] {
  return TAG_NAMES[language].map((name, index) => ({
    id: random.nextUuid(),
    name,
    color: getDefaultTagColor(index),
  }));
}

export function buildCustomItems(random: Random, language: Language): CustomItem[] {
  const texts = TEXTS[language];
  return [
    {
      id: random.nextUuid(),
      label: texts.hairType,
      type: 'choice',
      choices: texts.hairTypes,
      order: 0,
      active: true,
    },
    {
      id: random.nextUuid(),
      label: texts.occupation,
      type: 'text',
      choices: [],
      order: 1,
      active: true,
    },
  ];
}

export function buildCustomer(
  random: Random,
  language: Language,
  tags: Tag[],
  customItems: CustomItem[],
): CustomerInput {
  const { nextBoolean, nextInteger, pickItem } = random;
  const nextDigits = (digitCount: number, min: number, max: number) =>
    String(nextInteger(min, max)).padStart(digitCount, '0');
  const texts = TEXTS[language];
  const gender = nextBoolean(0.78) ? 'female' : 'male';
  const familyName = pickItem(FAMILY_NAMES);
  const givenName = pickItem(GIVEN_NAMES[gender]);

  return createCustomerInput({
    id: random.nextUuid(),
    name: `${familyName[language]} ${givenName[language]}`,
    nameReading: `${familyName.reading} ${givenName.reading}`,
    gender,
    phone: `090-0${nextDigits(3, 0, 999)}-${nextDigits(4, 0, 9999)}`,
    email: nextBoolean(0.6)
      ? `${givenName.en}${nextInteger(1, 9999)}@example.com`.toLowerCase()
      : null,
    birthday: nextBoolean(0.7)
      ? `${nextInteger(1955, 2008)}-${nextDigits(2, 1, 12)}-${nextDigits(2, 1, 28)}`
      : null,
    address: nextBoolean(0.5)
      ? `${pickItem(texts.towns)} ${nextInteger(1, 5)}-${nextInteger(1, 30)}`
      : null,
    memo: nextBoolean(0.4) ? pickItem(texts.memos) : null,
    alertNote: nextBoolean(0.08) ? pickItem(texts.alertNotes) : null,
    tagIds: tags.filter(() => nextBoolean(0.13)).map(({ id }) => id),
    custom: Object.fromEntries(
      customItems
        .filter(() => nextBoolean(0.6))
        .map(({ id, type, choices }) => [
          id,
          pickItem(type === 'choice' ? choices : texts.occupations),
        ]),
    ),
  });
}
