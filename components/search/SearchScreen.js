import SearchBox from './SearchBox';
import { t } from '../../includes/text';
import Message from '../common/Message';
import Page from '../common/Page';

export default function SearchScreen() {
    return (
        <Page title={t('search.title')}>
            <SearchBox autoFocus><Message body={t('search.hint')} /></SearchBox>
        </Page>
    );
}
