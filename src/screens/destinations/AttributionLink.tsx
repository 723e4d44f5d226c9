import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { PressableSurface } from '../../components/PressableSurface';
import { sizes } from '../../theme';
import { useExternalApps } from '../shared/useExternalApps';

const LINK_URLS = {
  data: 'https://www.openstreetmap.org/copyright',
  routing: 'https://www.openstreetmap.org/copyright',
  fixMap: 'https://www.openstreetmap.org/fixthemap',
};

/** The links do not scroll with the route's stops, so larger text would leave those no room. */
const LINK_MAX_FONT_SCALE = 1.3;

export interface AttributionLinkProps {
  kind: keyof typeof LINK_URLS;
}

/** A link that the usage policy of the address or route service requires beside its results. */
export function AttributionLink({ kind }: AttributionLinkProps) {
  const { t } = useTranslation('route');
  const { openLink } = useExternalApps();
  const label = t(`attribution.${kind}`);

  return (
    <PressableSurface
      role="link"
      aria-label={label}
      onPress={() => openLink(LINK_URLS[kind])}
      style={styles.link}
    >
      <AppText
        maxFontSizeMultiplier={LINK_MAX_FONT_SCALE}
        variant="caption"
        color={kind === 'fixMap' ? 'accentText' : 'textTertiary'}
      >
        {label}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', minHeight: sizes.touchTarget },
});
