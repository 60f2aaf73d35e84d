import { createTagFormSchema, TAG_COLORS } from './tag';
import { decodeValidationMessage } from './validation';

const VIP_TAG = { id: 'vip', name: 'VIP', color: TAG_COLORS.amber };

function getNameErrorKey(name) {
  const { error } = createTagFormSchema([VIP_TAG]).safeParse({ name, color: TAG_COLORS.blue });
  return error && decodeValidationMessage(error.issues[0].message).key;
}

describe('createTagFormSchema', () => {
  it.each(['VIP', 'vip', 'ＶＩＰ', ' VIP '])('rejects %j as a duplicate of VIP', (name) => {
    expect(getNameErrorKey(name)).toBe('tag.duplicateName');
  });

  it('rejects a name of only spaces', () => {
    expect(getNameErrorKey(' 　')).toBe('validation.required');
  });

  it('accepts 20 code points', () => {
    expect(getNameErrorKey('𠮷'.repeat(20))).toBeUndefined();
  });

  it('rejects 21 code points', () => {
    expect(getNameErrorKey('a'.repeat(21))).toBe('validation.tooLong');
  });
});
