import { getItemTrailerNumber, splitTrailerNumbers, TRAILER_PARTS, type DvirPart } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLOR, SPACING } from '../../constants/theme';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import type { DvirDraft, DvirFields } from '../../lib/dvir/dvirDraft';
import type { Option } from '../../utils/Option';
import { Badge, Button, Column, FormTextField, LabelledField, ListRow, SegmentedControl, SwitchRow } from '../common';
import { DefectBadge } from './DefectBadge';

interface FormProps {
  form: SchemaForm<DvirDraft, DvirFields>;
}

function DefectFields({
  form,
  index,
  assetOptions,
}: FormProps & { index: number; assetOptions: Option<string | null>[] }): ReactNode {
  const { t } = useTranslation();
  const item = form.watch(`items.${index}`);
  const errorCode = form.formState.errors.items?.[index]?.trailerNumber?.message;
  return (
    <>
      <Column gap="md" style={styles.fields}>
        {(assetOptions.length > 1 || errorCode !== undefined) && (
          <LabelledField label={t('dvir.defectLocation')} errorCode={errorCode}>
            <SegmentedControl
              options={assetOptions}
              value={getItemTrailerNumber(item, splitTrailerNumbers(form.watch('trailerNumbers')))}
              onChange={(trailerNumber) =>
                form.setValue(`items.${index}.trailerNumber`, trailerNumber, {
                  shouldValidate: errorCode !== undefined,
                })
              }
            />
          </LabelledField>
        )}
        <FormTextField control={form.control} name={`items.${index}.note`} label={t('dvir.defectNote')} />
      </Column>
      <SwitchRow
        title={t('dvir.unsafeSwitch')}
        value={item.isUnsafe ?? false}
        onChange={(value) => form.setValue(`items.${index}.isUnsafe`, value)}
      />
    </>
  );
}

/** One part of the checklist. It can have a defect on the truck and on each trailer. */
export function ChecklistRow({ form, part }: FormProps & { part: DvirPart }): ReactNode {
  const { t } = useTranslation();
  const [items, trailerNumbers] = form.watch(['items', 'trailerNumbers']);
  const firstIndex = items.findIndex((item) => item.part === part);
  const defects = items.map((item, index) => ({ ...item, index })).filter((item) => item.part === part && !item.ok);
  const hasDefect = defects.length > 0;

  const trailerOptions = TRAILER_PARTS.includes(part)
    ? splitTrailerNumbers(trailerNumbers).map((value) => ({
        value,
        label: t('equipment.trailer', { trailerNumbers: value }),
      }))
    : [];
  const isTrailerOnly = part === 'trailerBody' && trailerOptions.length > 0;
  const assetOptions = isTrailerOnly
    ? trailerOptions
    : [{ value: null, label: t('equipment.truck') }, ...trailerOptions];
  const defectiveAssets = defects.map(({ trailerNumber }) => trailerNumber ?? null);
  const nextAsset = assetOptions.find(({ value }) => !defectiveAssets.includes(value));

  const togglePart = (): void => {
    form.setValue(
      'items',
      items.filter((item, index) => item.part !== part || index === firstIndex),
    );
    form.setValue(`items.${firstIndex}.trailerNumber`, assetOptions[0]?.value);
    form.setValue(`items.${firstIndex}.ok`, hasDefect);
    form.clearErrors('items');
  };
  const addDefect = (trailerNumber: string | null): void =>
    form.setValue('items', [...items, { part, ok: false, note: '', isUnsafe: false, trailerNumber }]);

  return (
    <>
      <ListRow
        title={t(`dvir.parts.${part}`)}
        trailing={
          defects.length === 0 ? (
            <Badge icon="checkmark" color={COLOR.success} label={t('dvir.ok')} />
          ) : (
            <DefectBadge state="open" isUnsafe={defects.some(({ isUnsafe }) => isUnsafe)} />
          )
        }
        onPress={togglePart}
      />
      {defects.map(({ index }) => (
        <DefectFields key={index} form={form} index={index} assetOptions={assetOptions} />
      ))}
      {hasDefect && defects.length < assetOptions.length && nextAsset && (
        <Button
          variant="link"
          icon="add"
          label={t('dvir.alsoOn', { name: nextAsset.label })}
          onPress={() => addDefect(nextAsset.value)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ fields: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md } });
