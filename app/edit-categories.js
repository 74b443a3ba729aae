export { EditCategoriesScreen as default } from '../screens/EditCategoriesScreen';
