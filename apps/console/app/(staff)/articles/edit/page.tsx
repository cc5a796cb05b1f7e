export { ArticleEditorPage as default } from '../../../../features/articles/ArticleEditorPage';
