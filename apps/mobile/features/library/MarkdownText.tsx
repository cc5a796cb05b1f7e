import { isAllowedLink } from '@salpim/domain/links';
import cjkFriendly from 'markdown-it-cjk-friendly';
import { useMemo } from 'react';
import { Image, StyleSheet, Text as NativeText } from 'react-native';
import Markdown, { MarkdownIt, type RenderRules } from 'react-native-markdown-display';
import { Text } from '../../components/ui/Text';
import { openLink } from '../../lib/links';
import { usePalette } from '../../lib/theme';
import { RADII } from '../../lib/tokens';
import { createMarkdownStyles } from './markdown-styles';

// Raw HTML, and a link that `validateLink` refuses, stay in the output as plain text.
const parser = new MarkdownIt({ html: false });
parser.validateLink = isAllowedLink;
// CommonMark does not close emphasis between punctuation and a Korean particle.
parser.use(cjkFriendly);

const RULES: RenderRules = {
  textgroup: (node, children, parents) => (
    <Text
      key={node.key}
      variant="prose"
      role={parents[0]?.type.startsWith('heading') ? 'heading' : undefined}
    >
      {children}
    </Text>
  ),
  link: (node, children) => (
    <NativeText key={node.key} role="link" onPress={() => openLink(String(node.attributes.href))}>
      {children}
    </NativeText>
  ),
  // The default rule spreads `key` into the element's props, which React reports as an error.
  image: (node) => (
    <Image
      key={node.key}
      source={{ uri: String(node.attributes.src) }}
      accessible
      aria-label={String(node.attributes.alt)}
      resizeMode="contain"
      style={styles.image}
    />
  ),
};

export function MarkdownText({ children }: { children: string }) {
  const palette = usePalette();
  const markdownStyles = useMemo(() => createMarkdownStyles(palette), [palette]);
  return (
    <Markdown markdownit={parser} rules={RULES} style={markdownStyles}>
      {children}
    </Markdown>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 4 / 3, borderRadius: RADII.md },
});
