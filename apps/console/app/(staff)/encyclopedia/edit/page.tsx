export { DiseaseEditorPage as default } from '../../../../features/encyclopedia/DiseaseEditorPage';
