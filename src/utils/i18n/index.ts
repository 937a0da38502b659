export {
  getLanguage,
  onLanguageChange,
  setLanguage,
  translatorFor,
  useLanguage,
  useT,
  type Translate,
} from './language';
export { codeOf, useErrorText, useIssueText } from './problems';
