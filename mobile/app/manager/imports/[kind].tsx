import { IMPORT_KINDS } from '@dutyline/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ImportPage } from '../../../src/components/imports/ImportPage';

export default function ImportScreen(): ReactNode {
  const params = useLocalSearchParams<{ kind: string }>();
  const kind = IMPORT_KINDS.find((candidate) => candidate === params.kind);
  return kind ? <ImportPage kind={kind} /> : <Redirect href="/manager/imports" />;
}
