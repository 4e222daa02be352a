const MESSAGE_COUNT_MAX = 5;

export default {
  // A new element each time, because a live region ignores repeated text.
  announceText: text => {
    const region = document.getElementById('announcer');
    region.append(
      Object.assign(document.createElement('p'), {textContent: text}),
    );
    if (region.childElementCount > MESSAGE_COUNT_MAX) {
      region.firstElementChild.remove();
    }
  },
};
