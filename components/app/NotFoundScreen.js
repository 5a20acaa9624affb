import { goHome } from './actions';
import { t } from '../../includes/text';
import Message from '../common/Message';
import Page from '../common/Page';

export default function NotFoundScreen() {
    return (
        <Page title={t('appName')}>
            <Message body={t('broken.notFound')} action={t('broken.home')} onAction={goHome} />
        </Page>
    );
}
