import articles from '../../../content/articles.json';
import diseases from '../../../content/diseases.json';
import quizItems from '../../../content/quiz.json';

/** Imported rather than read from disk, so that the production bundle contains it. */
export const STARTER_LIBRARY = { articles, diseases, quizItems };

export type StarterLibrary = typeof STARTER_LIBRARY;
