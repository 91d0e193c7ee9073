import { useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SignedInStack } from '../../src/components/app/Navigators';
import { useServices } from '../../src/hooks/useServices';

/** The officer's view is in English whatever the driver's language. */
export default function InspectionLayout(): ReactNode {
  const { i18n } = useServices();
  const [englishI18n] = useState(() => i18n.cloneInstance({ lng: 'en', initAsync: false }));
  return (
    <I18nextProvider i18n={englishI18n}>
      <SignedInStack />
    </I18nextProvider>
  );
}
