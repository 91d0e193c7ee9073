import {
  DAY_MS,
  DEFAULT_FREE_MINUTES,
  DEFAULT_SITE_RADIUS_MILES,
  formatTown,
  MINUTE_MS,
  siteSchema,
  stopRoutes,
  type Coordinates,
  type Site,
} from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useMutationSender } from '../../hooks/useServerQuery';
import { useServices } from '../../hooks/useServices';
import { formatMinutes } from '../../lib/shipments/stopTexts';
import { buildTypedDurationSchema, buildTypedNumberSchema } from '../../utils/typedNumbers';
import { AppText, DeleteButton, FieldPair, FormSheet, FormTextField } from '../common';

const schema = z.object({
  name: siteSchema.shape.name,
  radiusMiles: buildTypedNumberSchema(siteSchema.shape.radiusMiles.unwrap()),
  freeMs: buildTypedDurationSchema(0, DAY_MS),
});

/** Names the location of a stop, or edits a site. */
export function SiteSheet({ site, onClose }: { site: Coordinates & Partial<Site>; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { createUuid } = useServices().adapters;
  const sendMutation = useMutationSender();
  const [id] = useState(() => site.id ?? createUuid());
  const { lat, lon, name = '', radiusMiles = DEFAULT_SITE_RADIUS_MILES, freeMinutes = DEFAULT_FREE_MINUTES } = site;
  const form = useSchemaForm({
    schema,
    defaultValues: { name, radiusMiles: String(radiusMiles), freeMs: formatMinutes(freeMinutes) },
    onSubmit: ({ freeMs, ...fields }) =>
      sendMutation(stopRoutes.saveSite, { body: { ...fields, id, lat, lon, freeMinutes: freeMs / MINUTE_MS } }).then(
        onClose,
      ),
  });
  return (
    <FormSheet title={formatTown(site)} form={form} submitLabel={t('common.save')} onClose={onClose}>
      <FormTextField control={form.control} name="name" label={t('sites.name')} autoCapitalize="words" />
      <FieldPair>
        <FormTextField control={form.control} name="radiusMiles" label={t('sites.radius')} inputMode="decimal" />
        <FormTextField control={form.control} name="freeMs" label={t('sites.freeHours')} inputMode="decimal" />
      </FieldPair>
      <AppText variant="detail">{t('sites.text')}</AppText>
      {site.id !== undefined && (
        <DeleteButton
          title={t('sites.deleteTitle')}
          text={t('sites.deleteText')}
          onDelete={() => sendMutation(stopRoutes.deleteSite, { params: { id } }).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
