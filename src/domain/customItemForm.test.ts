import { createCustomItemFormSchema } from './customItemForm';
import { decodeValidationMessage } from './validation';

const OTHER_ITEM = { id: 'job', label: 'Job', type: 'text', choices: [], order: 0, active: false };

function parseForm(values) {
  const defaults = { label: 'Hair type', type: 'choice', choiceRows: [], active: true };
  return createCustomItemFormSchema([OTHER_ITEM]).safeParse({ ...defaults, ...values });
}

function buildNewRows(...names) {
  return names.map((name) => ({ storedName: null, name }));
}

function listErrors({ error }) {
  return error.issues.map(({ path, message }) => [
    path.join('.'),
    decodeValidationMessage(message).key,
  ]);
}

describe('createCustomItemFormSchema', () => {
  it("rejects another item's label", () => {
    expect(listErrors(parseForm({ label: 'job', type: 'text' }))).toEqual([
      ['label', 'customItem.errors.duplicateLabel'],
    ]);
  });

  it('drops blank choices', () => {
    expect(parseForm({ choiceRows: buildNewRows(' ', 'Wavy ') }).data.choices).toEqual(['Wavy']);
  });

  it('requires one choice', () => {
    expect(listErrors(parseForm({ choiceRows: buildNewRows('', '') }))).toEqual([
      ['choiceRows.0.name', 'customItem.errors.noChoices'],
    ]);
  });

  it('marks the later of two equal choices', () => {
    expect(listErrors(parseForm({ choiceRows: buildNewRows('Wavy', 'wavy') }))).toEqual([
      ['choiceRows.1.name', 'customItem.errors.duplicateChoice'],
    ]);
  });

  it('rejects a choice of 41 code points', () => {
    expect(listErrors(parseForm({ choiceRows: buildNewRows('a'.repeat(41)) }))).toEqual([
      ['choiceRows.0.name', 'validation.tooLong'],
    ]);
  });

  it('reports a rename only for a stored choice with another name', () => {
    const choiceRows = [
      { storedName: 'Wavy', name: 'Curly' },
      { storedName: 'Straight', name: 'Straight' },
      { storedName: 'Coily', name: '' },
      { storedName: null, name: 'Fine' },
    ];

    expect(parseForm({ choiceRows }).data.renames).toEqual([{ from: 'Wavy', to: 'Curly' }]);
  });

  it('ignores the choice rows of another type', () => {
    const choiceRows = [{ storedName: 'Wavy', name: 'Curly' }, ...buildNewRows('Curly')];

    expect(parseForm({ type: 'text', choiceRows }).data).toMatchObject({
      choices: [],
      renames: [],
    });
  });
});
