import { isDefined, MAX_RADIUS_AIR_MILES, roundCoordinates, shortHaulSchema, type User } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFleet } from '../../hooks/useCompanyState';
import { useCurrentFix } from '../../hooks/useCurrentFix';
import { useFormatter } from '../../hooks/useFormatter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { buildTypedNumberSchema } from '../../utils/typedNumbers';
import { AppText, FormSheet, FormTextField, FormTownField } from '../common';
import { useSettingsSender } from './useSettingsSender';

const schema = shortHaulSchema.extend({ radiusAirMiles: buildTypedNumberSchema(shortHaulSchema.shape.radiusAirMiles) });

export function ShortHaulSheet({ driver, onClose }: { driver: User; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const saveSettings = useSettingsSender(driver);
  const fix = useCurrentFix().data;
  const usedLocations = useFleet()
    .drivers.map(({ shortHaul }) => shortHaul?.location)
    .filter(isDefined);
  const phoneLocations = fix ? [{ name: formatter.formatCoordinates(fix), ...roundCoordinates(fix, 3) }] : [];
  const locationByName = new Map([...phoneLocations, ...usedLocations].map((location) => [location.name, location]));
  const form = useSchemaForm({
    schema,
    defaultValues: {
      location: driver.shortHaul?.location,
      radiusAirMiles: String(driver.shortHaul?.radiusAirMiles ?? MAX_RADIUS_AIR_MILES),
    },
    onSubmit: (shortHaul) => saveSettings({ shortHaul }).then(onClose),
  });
  return (
    <FormSheet title={t('exemptions.SHORT_HAUL.title')} form={form} submitLabel={t('common.save')} onClose={onClose}>
      <AppText>{t('exemptions.SHORT_HAUL.text')}</AppText>
      <FormTownField
        control={form.control}
        name="location"
        label={t('shortHaul.location')}
        suggestions={[...locationByName.values()]}
      />
      <FormTextField
        control={form.control}
        name="radiusAirMiles"
        label={t('shortHaul.radius')}
        hint={t('shortHaul.radiusHint')}
        inputMode="numeric"
      />
    </FormSheet>
  );
}
