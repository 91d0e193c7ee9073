import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLOR, SPACING } from '../../constants/theme';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import type { DvirDraft, DvirFields } from '../../lib/dvir/dvirDraft';
import { Badge, FormTextField, ListRow, SwitchRow } from '../common';
import { DefectBadge } from './DefectBadge';

export function ChecklistRow({ form, index }: { form: SchemaForm<DvirDraft, DvirFields>; index: number }): ReactNode {
  const { t } = useTranslation();
  const { part, ok, isUnsafe = false } = form.watch(`items.${index}`);
  return (
    <>
      <ListRow
        title={t(`dvir.parts.${part}`)}
        trailing={
          ok ? (
            <Badge icon="checkmark" color={COLOR.success} label={t('dvir.ok')} />
          ) : (
            <DefectBadge state="open" isUnsafe={isUnsafe} />
          )
        }
        onPress={() => {
          form.setValue(`items.${index}.ok`, !ok);
          form.clearErrors(`items.${index}`);
        }}
      />
      {!ok && (
        <>
          <View style={styles.note}>
            <FormTextField control={form.control} name={`items.${index}.note`} label={t('dvir.defectNote')} />
          </View>
          <SwitchRow
            title={t('dvir.unsafeSwitch')}
            value={isUnsafe}
            onChange={(value) => form.setValue(`items.${index}.isUnsafe`, value)}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md } });
