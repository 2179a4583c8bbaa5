import RenderHTML from '@native-html/render';
import { renderMarkdown } from '@phasecrest/domain';
import { useMemo, type ReactElement } from 'react';
import { Linking, useWindowDimensions } from 'react-native';

import { BASE_STYLE, TAG_STYLES } from './markdownStyles';
import { i18n } from '../../../i18n/i18n';
import { showToast } from '../../../stores/toastStore';
import { fontFamilies } from '../../../styles/tokens';
import { MAX_FONT_SCALE } from '../../../styles/typography';

/** Fails on a phone without a mail app, for example. */
function openLink(_event: unknown, url: string): void {
  Linking.openURL(url).catch(() =>
    showToast({ tone: 'warning', message: i18n.t('documents.linkFailed', { ns: 'support', url }) }),
  );
}

// RenderHTML rebuilds its engine whenever one of these props changes identity.
const SYSTEM_FONTS = Object.values(fontFamilies);
const RENDERER_PROPS = { a: { onPress: openLink } };
const TEXT_PROPS = { maxFontSizeMultiplier: MAX_FONT_SCALE };

export function MarkdownView({ markdown }: { markdown: string }): ReactElement {
  const { width } = useWindowDimensions();
  const source = useMemo(() => ({ html: renderMarkdown(markdown) }), [markdown]);

  return (
    <RenderHTML
      source={source}
      contentWidth={width}
      baseStyle={BASE_STYLE}
      tagsStyles={TAG_STYLES}
      systemFonts={SYSTEM_FONTS}
      renderersProps={RENDERER_PROPS}
      defaultTextProps={TEXT_PROPS}
    />
  );
}
