import {Component} from 'react';

/** After a child throws, renders `Fallback` with an `onReset` prop. */
export default class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    const {Fallback, children} = this.props;
    return this.state.hasError ? (
      <Fallback onReset={() => this.setState({hasError: false})} />
    ) : (
      children
    );
  }
}
