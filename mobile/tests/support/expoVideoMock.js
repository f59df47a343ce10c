const { EventEmitter } = require('expo');
const { createElement, useMemo } = require('react');
const { View } = require('react-native');

function createPlayer(source) {
  return Object.assign(new EventEmitter(), { source, status: 'loading', play: jest.fn() });
}

/** A test reaches the player through the `player` prop of the view with testID `video-view`. */
module.exports = {
  useVideoPlayer: (source) => useMemo(() => createPlayer(source), [source]),
  VideoView: (props) => createElement(View, { ...props, testID: 'video-view' }),
};
