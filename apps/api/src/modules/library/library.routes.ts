import { libraryEndpoints } from '@salpim/contract/library';
import { defineRoute } from '../../common/route';
import { getArticle, listArticles, listMedicationGuides } from './articles.service';
import { getDisease, getSpecialtyIndex, listSpecialtyCounts } from './encyclopedia.service';
import { searchLibrary } from './search.service';
import { getVideo, listVideos } from './videos.service';

export const libraryRoutes = [
  defineRoute(libraryEndpoints.listSpecialties, ({ db }) => listSpecialtyCounts(db)),
  defineRoute(libraryEndpoints.getSpecialtyIndex, ({ db }, { params, language }) =>
    getSpecialtyIndex(db, params.specialty, language),
  ),
  defineRoute(libraryEndpoints.getDisease, ({ db }, { params, language }) =>
    getDisease(db, params.id, language),
  ),
  defineRoute(libraryEndpoints.listArticles, ({ db }, { query, language }) =>
    listArticles(db, query, language),
  ),
  defineRoute(libraryEndpoints.getArticle, ({ db }, { params, language }) =>
    getArticle(db, params.id, language),
  ),
  defineRoute(libraryEndpoints.listMedicationGuides, ({ db }, { language }) =>
    listMedicationGuides(db, language),
  ),
  defineRoute(libraryEndpoints.listVideos, ({ db }, { query, language }) =>
    listVideos(db, query, language),
  ),
  defineRoute(libraryEndpoints.getVideo, ({ db }, { params, language }) =>
    getVideo(db, params.id, language),
  ),
  defineRoute(libraryEndpoints.search, ({ db }, { query, language }) =>
    searchLibrary(db, query.q, language),
  ),
];
