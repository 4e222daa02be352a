import {createWebServices} from '../web/services';
import {startApp} from '../web/startApp';
import {addSampleGames} from './sampleGames';

const EXAMPLE_SUPPORT_URL = 'https://example.com/tip';

const startDevApp = async () => {
  const services = createWebServices();
  if (new URLSearchParams(window.location.search).has('sample')) {
    await addSampleGames(services.gameRepository);
  }
  startApp({
    ...services,
    config: {...services.config, supportUrl: EXAMPLE_SUPPORT_URL},
  });
};

startDevApp();
