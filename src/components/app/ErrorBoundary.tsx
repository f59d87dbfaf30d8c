import { Component, type ReactNode } from 'react';
import { ErrorView } from './ErrorView';

interface ErrorBoundaryProps {
  children: ReactNode;
}

/** Lies inside the stores' provider, so continuing keeps everything that is in memory. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ErrorView
        title="Hier ist etwas schiefgegangen"
        text="Diese Seite ließ sich nicht anzeigen. Deine Wünsche und Einträge sind noch da."
        action={{ label: 'Weiter zur App', onPress: () => this.setState({ hasError: false }) }}
      />
    );
  }
}
