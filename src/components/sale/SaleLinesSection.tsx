import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ListCard } from '@/components/common/Card';
import { FieldError } from '@/components/common/FieldError';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { ProductPickerSheet } from '@/components/product/ProductPickerSheet';
import { addProductLine, type SaleLine } from '@/domain/sale';
import { useValidationText } from '@/hooks/useValidationText';

import { SaleLineRow } from './SaleLineRow';
import { SaleLineSheet } from './SaleLineSheet';
import type { SaleForm } from './useSaleForm';

type OpenSheet = { kind: 'product' } | { kind: 'freeText' } | { kind: 'edit'; lineIndex: number };

export function SaleLinesSection({ form }: { form: SaleForm }) {
  const { t } = useTranslation();
  const getValidationText = useValidationText();
  const { field, fieldState } = useController({ control: form.control, name: 'lines' });
  const { value: lines, onChange: setLines } = field;
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  function closeSheet() {
    setSheet(null);
  }

  function replaceLine(lineIndex: number, newLine: SaleLine) {
    setLines(lines.map((line, index) => (index === lineIndex ? newLine : line)));
  }

  function removeLine(lineIndex: number) {
    setLines(lines.filter((_, index) => index !== lineIndex));
  }

  return (
    <Section title={t('sale.lines.title')}>
      <View>
        <ListCard>
          {lines.map((line, lineIndex) => (
            <SaleLineRow
              key={lineIndex}
              line={line}
              onEdit={() => setSheet({ kind: 'edit', lineIndex })}
              onChangeQuantity={(qty) => replaceLine(lineIndex, { ...line, qty })}
              onRemove={() => removeLine(lineIndex)}
            />
          ))}
          <Pressable
            role="button"
            onPress={() => setSheet({ kind: 'product' })}
            className="min-h-[52px] flex-row items-center gap-2 active:opacity-60"
          >
            <Icon name="plus" color="accentText" />
            <Text isBold color="accentText">
              {t('sale.lines.add')}
            </Text>
          </Pressable>
        </ListCard>
        <FieldError message={getValidationText(fieldState.error?.message)} />
      </View>
      {sheet?.kind === 'product' && (
        <ProductPickerSheet
          onSelect={(product) => setLines(addProductLine(lines, product))}
          onClose={closeSheet}
        >
          <ListRow
            leading={<IconTile icon="pencil-outline" tone="info" />}
            title={t('sale.lines.freeText')}
            onPress={() => setSheet({ kind: 'freeText' })}
          />
        </ProductPickerSheet>
      )}
      {sheet?.kind === 'freeText' && (
        <SaleLineSheet onSave={(line) => setLines([...lines, line])} onClose={closeSheet} />
      )}
      {sheet?.kind === 'edit' && (
        <SaleLineSheet
          line={lines[sheet.lineIndex]}
          onSave={(line) => replaceLine(sheet.lineIndex, line)}
          onRemove={() => removeLine(sheet.lineIndex)}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
