/** Swagger UI goes from its h1 straight to an h3 for each tag, so this adds the missing level. */
function addOperationsHeading(Operations, { React }) {
  return function OperationsWithHeading(props) {
    return React.createElement(
      React.Fragment,
      null,
      React.createElement('h2', null, 'Endpoints'),
      React.createElement(Operations, props),
    );
  };
}

/** Only the operations are in a landmark of Swagger UI's own. */
function wrapInLandmark(label) {
  return (Content, { React }) =>
    function Landmark(props) {
      return React.createElement(
        'section',
        { 'aria-label': label },
        React.createElement(Content, props),
      );
    };
}

const wrapComponents = {
  operations: addOperationsHeading,
  InfoContainer: wrapInLandmark('Introduction'),
  ServersContainer: wrapInLandmark('Servers'),
  AuthorizeBtnContainer: wrapInLandmark('Authorization'),
  FilterContainer: wrapInLandmark('Filter'),
  Models: wrapInLandmark('Schemas'),
};

window.SwaggerUIBundle({
  url: '/openapi.yaml',
  dom_id: '#reference',
  deepLinking: true,
  docExpansion: 'none',
  filter: true,
  validatorUrl: null,
  plugins: [() => ({ wrapComponents })],
});
