// react-native-web's Linking.openURL resolves even when the window was blocked.
export default {
  openUrl: async url => {
    const openedWindow = window.open(url, '_blank');
    if (!openedWindow) {
      throw new Error(`window.open returned null: url=${url}`);
    }
    openedWindow.opener = null;
  },
};
