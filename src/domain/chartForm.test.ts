import { chartFormSchema, fillFromPreviousChart, toChartFormValues } from './chartForm';
import { decodeValidationMessage } from './validation';

function buildValues(chart = {}) {
  return toChartFormValues({ date: '2027-01-14', template: 'free', ...chart });
}

describe('chartFormSchema', () => {
  it('keeps the filled fields of every template and drops blank ones', () => {
    const values = buildValues({
      template: 'chiro',
      fields: { formula: 'Ash 8', pain: '0', area: ' ' },
    });

    expect(chartFormSchema.parse(values).fields).toEqual({ formula: 'Ash 8', pain: '0' });
  });

  it('rejects a chart without text or photos', () => {
    const { error } = chartFormSchema.safeParse(buildValues({ body: ' \n' }));

    expect(decodeValidationMessage(error.issues[0].message).key).toBe('chart.emptyError');
  });

  it('accepts a chart with only a photo', () => {
    expect(chartFormSchema.safeParse(buildValues({ photoHashes: ['a'] })).success).toBe(true);
  });

  it('reports overlong text on its field', () => {
    const { error } = chartFormSchema.safeParse(
      buildValues({ fields: { menu: 'a'.repeat(2001) } }),
    );

    expect(error.issues.map(({ path }) => path)).toEqual([['fields', 'menu']]);
  });
});

describe('fillFromPreviousChart', () => {
  const previousChart = {
    date: '2026-12-02',
    template: 'chiro',
    fields: { complaint: 'Stiff neck', area: 'Neck', pain: '7' },
    body: 'Desk work',
    photoHashes: ['a'],
  };

  it('copies the template and the text', () => {
    expect(fillFromPreviousChart(buildValues(), previousChart)).toMatchObject({
      template: 'chiro',
      fields: { complaint: 'Stiff neck', area: 'Neck' },
      body: 'Desk work',
    });
  });

  it('keeps text that was already typed', () => {
    const values = buildValues({ fields: { area: 'Shoulder' }, body: 'Slept badly' });

    expect(fillFromPreviousChart(values, previousChart)).toMatchObject({
      fields: { area: 'Shoulder' },
      body: 'Slept badly',
    });
  });

  it('does not copy the date, the photos or the pain level', () => {
    expect(fillFromPreviousChart(buildValues(), previousChart)).toMatchObject({
      date: '2027-01-14',
      photoHashes: [],
      fields: { pain: '' },
    });
  });
});
