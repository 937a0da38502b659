export {
  getLanguage,
  onLanguageChange,
  setLanguage,
  useLanguage,
  useT,
  type Translate,
} from './language';
export { useErrorText, useIssueText } from './problems';
