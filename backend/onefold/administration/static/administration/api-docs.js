/** Swagger UI goes from its h1 straight to an h3 for each tag, so this adds the missing level. */
function addOperationsHeading(Operations, { React }) {
  return (props) =>
    React.createElement(
      React.Fragment,
      null,
      React.createElement('h2', null, 'Endpoints'),
      React.createElement(Operations, props),
    );
}

window.SwaggerUIBundle({
  url: '/openapi.yaml',
  dom_id: '#reference',
  deepLinking: true,
  docExpansion: 'none',
  filter: true,
  validatorUrl: null,
  plugins: [() => ({ wrapComponents: { operations: addOperationsHeading } })],
});
