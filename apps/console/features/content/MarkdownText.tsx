import { isAllowedLink } from '@salpim/domain/links';
import { createContext, use } from 'react';
import Markdown, { type Components, type ExtraProps, type Options } from 'react-markdown';
import remarkCjkFriendly from 'remark-cjk-friendly';
import remarkGfm from 'remark-gfm';
import { ExternalLink } from './ReferenceList';

const REMARK_PLUGINS: Options['remarkPlugins'] = [
  // CommonMark does not close emphasis between punctuation and a Korean particle.
  remarkCjkFriendly,
  // Korean writes ranges with a single tilde, as in 3~4일.
  [remarkGfm, { singleTilde: false }],
];

const PROSE_CLASSES =
  'space-y-3 [&_:is(h1,h2)]:pt-2 [&_:is(h1,h2)]:text-lg [&_:is(h1,h2,h3,h4,h5,h6)]:font-bold [&_:is(ol,ul)]:space-y-1 [&_:is(ol,ul)]:pl-5 [&_blockquote]:rounded-xl [&_blockquote]:bg-canvas [&_blockquote]:p-3 [&_ol]:list-decimal [&_p]:whitespace-pre-line [&_pre]:whitespace-pre-wrap [&_ul]:list-disc [&_table]:w-full [&_:is(th,td)]:border [&_:is(th,td)]:border-line [&_:is(th,td)]:p-2 [&_th]:text-left';

const SourceContext = createContext('');

function SourceText({ node }: ExtraProps) {
  return use(SourceContext).slice(node?.position?.start.offset, node?.position?.end.offset);
}

const COMPONENTS: Components = {
  a: ({ node, href, children }) =>
    href ? <ExternalLink href={href}>{children}</ExternalLink> : <SourceText node={node} />,
  img: ({ node, src, alt }) =>
    src ? (
      <img src={src} alt={alt} className="aspect-4/3 w-full rounded-xl object-contain" />
    ) : (
      <SourceText node={node} />
    ),
};

const filterUrl = (url: string) => (isAllowedLink(url) ? url : undefined);

/** As on the phone, raw HTML and a link that `isAllowedLink` refuses stay as plain text. */
export function MarkdownText({ children }: { children: string }) {
  return (
    <SourceContext value={children}>
      <div className={PROSE_CLASSES}>
        <Markdown remarkPlugins={REMARK_PLUGINS} components={COMPONENTS} urlTransform={filterUrl}>
          {children}
        </Markdown>
      </div>
    </SourceContext>
  );
}
