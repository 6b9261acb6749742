export { requestPage } from '../../../dev/fixtures/pages';
