import {applyMiddleware, legacy_createStore as createStore} from 'redux';
import createSagaMiddleware from 'redux-saga';
import reduceRoot from './reducers';
import rootSagas from './sagas';

// Reducers stay pure because the time arrives in the action.
const createTimeMiddleware = timeService => () => next => action =>
  next(action.needsTime ? {...action, time: timeService.getTime()} : action);

export const createAppStore = (services, i18n) => {
  const sagaMiddleware = createSagaMiddleware({context: {...services, i18n}});
  const store = createStore(
    reduceRoot,
    applyMiddleware(createTimeMiddleware(services.time), sagaMiddleware),
  );
  const tasks = rootSagas.map(saga => sagaMiddleware.run(saga));
  return {...store, stopSagas: () => tasks.forEach(task => task.cancel())};
};
