import { Text as NativeText, View } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';

import { CoverImage, openExternalUrl, Text } from '@/components/ui';
import {
  createStyles,
  fontFamilies,
  radii,
  selectHangulFont,
  sizes,
  spacing,
  typography,
} from '@/lib/theme';

import { ARTICLE_IMAGE_RATIO } from './ArticleCard';

/** An https URL, or a path on the Pinward server. */
const ALLOWED_IMAGE_URL = /^(https:\/\/|\/(?!\/))/i;

function ArticleImage({ url, description }: { url: string; description: string }) {
  const styles = useStyles();
  return (
    <View style={styles.figure}>
      {ALLOWED_IMAGE_URL.test(url) && <CoverImage url={url} style={styles.image} />}
      {description !== '' && (
        <Text variant="small" color="textSecondary" align="center">
          {description}
        </Text>
      )}
    </View>
  );
}

const RULES: RenderRules = {
  textgroup: ({ key }, children, parents) => (
    <Text key={key} role={parents[0]?.type.startsWith('heading') ? 'heading' : undefined}>
      {children}
    </Text>
  ),
  text: ({ key, content }, _children, _parents, _styles, inherited) => (
    <NativeText key={key} style={[inherited, selectHangulFont(inherited.fontFamily, content)]}>
      {content}
    </NativeText>
  ),
  // The library's rule spreads `key`, which React rejects, and loads images over plain HTTP.
  image: ({ key, attributes, content }) => (
    <ArticleImage key={key} url={String(attributes.src)} description={content} />
  ),
};

function handleLinkPress(url: string): boolean {
  openExternalUrl(url);
  // True would make the library open the URL as well, whatever its scheme.
  return false;
}

export function ArticleBody({ markdown }: { markdown: string }) {
  return (
    <Markdown rules={RULES} style={useStyles()} onLinkPress={handleLinkPress}>
      {markdown}
    </Markdown>
  );
}

const useStyles = createStyles(({ colors }) => {
  const heading = { ...typography.heading, marginTop: spacing.lg, marginBottom: spacing.xs };
  const minorHeading = { ...heading, ...typography.subheading };
  const code = { backgroundColor: colors.card, borderColor: colors.border };
  return {
    body: { ...typography.body, lineHeight: spacing.xl, color: colors.text },
    paragraph: { marginTop: spacing.xs, marginBottom: spacing.md },
    heading1: heading,
    heading2: heading,
    heading3: minorHeading,
    heading4: minorHeading,
    heading5: minorHeading,
    heading6: minorHeading,
    strong: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
    link: { color: colors.accent },
    blockquote: {
      marginLeft: 0,
      marginVertical: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.sm,
      backgroundColor: colors.accentFill,
      borderColor: colors.accent,
      borderLeftWidth: sizes.borderStrong,
    },
    list_item: { marginBottom: spacing.sm },
    bullet_list_icon: { marginLeft: spacing.xs, color: colors.accent },
    ordered_list_icon: {
      marginLeft: spacing.xs,
      fontFamily: fontFamilies.numeral,
      color: colors.accent,
    },
    hr: { marginVertical: spacing.lg, backgroundColor: colors.border },
    code_inline: { ...code, padding: 0 },
    code_block: code,
    fence: code,
    table: { ...code, marginVertical: spacing.sm, borderRadius: radii.sm },
    tr: { borderColor: colors.border },
    th: { ...typography.captionStrong, padding: spacing.sm, color: colors.accent },
    td: { ...typography.caption, padding: spacing.sm },
    figure: { width: '100%', gap: spacing.sm },
    image: { aspectRatio: ARTICLE_IMAGE_RATIO, borderRadius: radii.md },
  };
});
